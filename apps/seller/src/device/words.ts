import { defineWords } from '@sfr/messages';

export const cameraWords = defineWords({
  searchInstead: { en: 'Search instead', es: 'Buscar a mano' },
  unsupported: { en: 'Scanning is not available here', es: 'Aquí no se puede escanear' },
  unsupportedHelp: {
    en: 'This device has no camera that can read barcodes. Search by name or code, or type the barcode.',
    es: 'Este equipo no tiene una cámara que lea códigos de barras. Busque por nombre o código, o escriba el código de barras.',
  },
  denied: { en: 'Camera permission is denied', es: 'No hay permiso para usar la cámara' },
  deniedHelp: {
    en: 'The camera is used only to read barcodes. Allow it to scan, or search by name or code.',
    es: 'La cámara solo se usa para leer códigos de barras. Dé el permiso para escanear, o busque por nombre o código.',
  },
  allow: { en: 'Allow the camera', es: 'Permitir la cámara' },
  openSettings: { en: 'Open settings', es: 'Abrir los ajustes' },
  view: { en: 'Camera view. Point it at a barcode.', es: 'Vista de la cámara. Apunte a un código de barras.' },
});

export const locationWords = defineWords({
  notTracked: {
    en: 'Location permission is denied, so your route is not tracked. You can still take orders.',
    es: 'No hay permiso de ubicación, así que su recorrido no se registra. Puede seguir tomando pedidos.',
  },
  allow: { en: 'Allow', es: 'Permitir' },
  settings: { en: 'Settings', es: 'Ajustes' },
  notAllowed: {
    en: 'Location is not allowed for this app. Allow it in the phone’s settings.',
    es: 'Esta aplicación no tiene permiso de ubicación. Actívelo en los ajustes del teléfono.',
  },
  noFix: {
    en: 'No GPS position. Check that location is on, and try again outside.',
    es: 'No hay señal de GPS. Revise que la ubicación esté activada e inténtelo al aire libre.',
  },
});

export const mapWords = defineWords({
  here: { en: 'You are here', es: 'Usted está aquí' },
  pin: { en: 'Stop {number}, {name}, {status}', es: 'Parada {number}, {name}, {status}' },
  legend: { en: 'North is up. No streets are shown.', es: 'El norte está arriba. No se muestran las calles.' },
  farAway: {
    en: 'You are {km, number} km from the nearest stop.',
    es: 'Está a {km, number} km de la parada más cercana.',
  },
  nonePlaced: { en: 'No stop has a position', es: 'Ninguna parada tiene ubicación' },
  nonePlacedHelp: {
    en: 'At the shop, open Edit customer and capture its GPS position.',
    es: 'En la tienda, abra Editar cliente y capture su ubicación GPS.',
  },
  unplaced: {
    en: '{count, plural, one {# stop has} other {# stops have}} no position: no. {numbers}',
    es: '{count, plural, one {# parada no tiene} other {# paradas no tienen}} ubicación: n.º {numbers}',
  },
  mapbox: { en: '© Mapbox', es: '© Mapbox' },
  openStreetMap: { en: '© OpenStreetMap', es: '© OpenStreetMap' },
  improve: { en: 'Improve this map', es: 'Mejorar este mapa' },
});
