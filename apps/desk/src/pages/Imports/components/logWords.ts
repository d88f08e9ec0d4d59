import { defineWords } from '@sfr/messages';

export const logWords = defineWords({
  title: { en: 'Past imports', es: 'Importaciones anteriores' },
  empty: {
    en: 'Nothing has been imported yet. Start with customers and products; the other kinds name them.',
    es: 'Aún no se ha importado nada. Empiece por clientes y productos, que los demás archivos necesitan.',
  },
  when: { en: 'When', es: 'Cuándo' },
  what: { en: 'What', es: 'Qué' },
  from: { en: 'From', es: 'Origen' },
  by: { en: 'By', es: 'Quién' },
  added: { en: 'Added', es: 'Nuevos' },
  changed: { en: 'Changed', es: 'Cambios' },
  removed: { en: 'Removed', es: 'Eliminados' },
  note: { en: 'Note', es: 'Nota' },
  undone: { en: 'Undone', es: 'Deshecha' },
  confirmed: { en: 'Confirmed', es: 'Confirmada' },
  refused: { en: 'Refused', es: 'Rechazada' },
  refusedTitle: { en: 'Why {from} was refused', es: 'Por qué se rechazó {from}' },
  undo: { en: 'Undo', es: 'Deshacer' },
  undoTitle: { en: 'Undo this portfolio import?', es: '¿Deshacer esta importación de cartera?' },
  undoIt: { en: 'Undo the import', es: 'Deshacer la importación' },
  wasUndone: { en: 'The import was undone', es: 'Se deshizo la importación' },
  undoDetail: {
    en: 'The portfolio goes back to what it was before {from}. Phones get it at their next download. Customers that the import created stay.',
    es: 'La cartera vuelve a como estaba antes de {from}. Los teléfonos la reciben en su próxima descarga. Los clientes que creó la importación se conservan.',
  },
});
