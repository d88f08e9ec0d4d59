import { defineWords } from '@sfr/messages';

export const analysisWords = defineWords({
  title: { en: 'Visits', es: 'Visitas' },
  purpose: {
    en: 'Why visits end without a sale, and how routes are kept. Click a row to see its visits.',
    es: 'Por qué las visitas terminan sin venta y cómo se cumplen las rutas. Haga clic en una fila para ver sus visitas.',
  },
  views: { en: 'Analysis', es: 'Análisis' },
  lost: { en: 'What was lost', es: 'Lo que se perdió' },
  rates: { en: 'Strike rate and coverage', es: 'Efectividad y cobertura' },
  atRisk: { en: 'Customers at risk', es: 'Clientes en riesgo' },
  groupBy: { en: 'Group by', es: 'Agrupar por' },
  inARowFilter: { en: 'No-sales in a row', es: 'No ventas seguidas' },
  orMore: { en: '{count} or more', es: '{count} o más' },
  lastVisitedBy: { en: 'Last visited by', es: 'Último vendedor' },
  inARow: { en: 'In a row', es: 'Seguidas' },
  lastOrder: { en: 'Last order', es: 'Último pedido' },
  usualOrder: { en: 'Usual order', es: 'Pedido habitual' },
  usualOrderIs: {
    en: 'The average of the last ten orders, with tax',
    es: 'El promedio de los últimos diez pedidos, con impuesto',
  },
  overdueIs: { en: 'A dash while no portfolio is imported', es: 'Un guion mientras no se importe la cartera' },
  atRiskHint: {
    en: 'Visited several times since their last order. The largest usual order comes first.',
    es: 'Visitados varias veces desde su último pedido. Primero el de mayor pedido habitual.',
  },
  noneAtRisk: {
    en: 'No customer has had {count} no-sales in a row.',
    es: 'Ningún cliente lleva {count} no ventas seguidas.',
  },
  strikeRate: { en: 'Strike rate', es: 'Efectividad' },
  strikeRateIs: { en: 'Visits with an order over visits made', es: 'Visitas con pedido sobre visitas hechas' },
  strikeRateOf: {
    en: '{ordered, number} with an order, of {made, number} visits made',
    es: '{ordered, number} con pedido, de {made, number} visitas hechas',
  },
  compliance: { en: 'Compliance', es: 'Cumplimiento' },
  complianceIs: {
    en: 'Planned visits made on their day over visits planned',
    es: 'Visitas programadas hechas en su día sobre visitas programadas',
  },
  complianceOf: {
    en: '{plannedMade, number} made on their day, of {planned, number} visits planned',
    es: '{plannedMade, number} hechas en su día, de {planned, number} programadas',
  },
  coverage: { en: 'Coverage', es: 'Cobertura' },
  coverageIs: {
    en: 'Assigned customers visited over assigned customers',
    es: 'Clientes asignados visitados sobre clientes asignados',
  },
  coverageOf: {
    en: '{assignedVisited, number} visited, of {assigned, number} customers now assigned',
    es: '{assignedVisited, number} visitados, de {assigned, number} clientes asignados hoy',
  },
  missedAnd: {
    en: 'Another {notSynced, number} not synced: their outcome may still be on a phone',
    es: 'Otras {notSynced, number} sin sincronizar: su resultado puede seguir en un teléfono',
  },
  averageOf: { en: 'With tax; {lines, number} lines per order', es: 'Con impuesto; {lines, number} líneas por pedido' },
  noVisits: {
    en: 'No visits were planned or made in this period. Import routes, or choose other days.',
    es: 'No hubo visitas programadas ni hechas en este periodo. Importe rutas o elija otros días.',
  },
  noChange: { en: 'No change', es: 'Sin cambio' },
  more: { en: '▲ {count, number} more', es: '▲ {count, number} más' },
  fewer: { en: '▼ {count, number} fewer', es: '▼ {count, number} menos' },
  offRoute: { en: 'Off route', es: 'Fuera de ruta' },
  notVisited: { en: 'Not visited', es: 'No visitado' },
  followUpOn: { en: 'Follow-up on {day, date, day}', es: 'Seguimiento el {day, date, day}' },
  farAway: { en: 'Far away', es: 'Lejos' },
  thisPeriod: { en: 'This period', es: 'Este periodo' },
  periodBefore: { en: 'Period before', es: 'Periodo anterior' },
  mostBy: { en: 'Most no-sales by {by}', es: 'Más no ventas por {by}' },
  dayByDay: { en: 'Day by day', es: 'Día a día' },
  everyOutcome: { en: 'Every outcome', es: 'Todos los resultados' },
  outcome: { en: 'Outcome', es: 'Resultado' },
  noSuchVisits: { en: 'No such visits in these days.', es: 'No hay visitas así en estos días.' },
  day: { en: 'Day', es: 'Día' },
  reasonAndNote: { en: 'Reason and note', es: 'Motivo y nota' },
  distance: { en: 'Distance', es: 'Distancia' },
  trend: { en: 'Trend', es: 'Tendencia' },
  noSalesAre: { en: 'Visits with a reason and no order', es: 'Visitas con motivo y sin pedido' },
  against: { en: 'Against the period before', es: 'Frente al periodo anterior' },
  before: {
    en: '{count, number} from {from, date, day} to {to, date, day}',
    es: '{count, number} del {from, date, day} al {to, date, day}',
  },
  largestRise: { en: 'Largest rise', es: 'Mayor aumento' },
  noNoSales: {
    en: 'No no-sales in this period. They show here once sellers have uploaded them.',
    es: 'No hay no ventas en este periodo. Aparecen aquí cuando los vendedores las envían.',
  },
  lostIs: {
    en: 'Each no-sale at that shop’s usual order, with tax',
    es: 'Cada no venta al pedido habitual de ese cliente, con impuesto',
  },
  unvalued: {
    en: '{count, plural, =0 {All are valued} one {# is at a shop with no usual order, and adds nothing} other {# are at shops with no usual order, and add nothing}}',
    es: '{count, plural, =0 {Todas tienen valor} one {# es de un cliente sin pedido habitual y no suma} other {# son de clientes sin pedido habitual y no suman}}',
  },
  backOf: {
    en: 'Of {shops, number} shops; a recent no-sale has not had its month yet',
    es: 'De {shops, number} clientes; una no venta reciente aún no cumple el mes',
  },
  noneNamed: {
    en: 'No no-sale of this period names one. On the Reasons page, let a reason ask which.',
    es: 'Ninguna no venta de este periodo lo indica. En la página Motivos, haga que un motivo pregunte cuál.',
  },
});

export const resultWords = defineWords({
  ordered: { en: 'Ordered', es: 'Con pedido' },
  no_sale: { en: 'No sale', es: 'No venta' },
  collected: { en: 'Collection call', es: 'Visita de cobro' },
  missed: { en: 'Missed', es: 'No hecha' },
  not_synced: { en: 'Not synced', es: 'Sin sincronizar' },
});
