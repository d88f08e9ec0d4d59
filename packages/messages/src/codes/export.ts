import { defineWords } from '../wording';

export const exportCodes = defineWords({
  no_such_report: {
    en: 'There is no report "{name}". Choose {known}',
    es: 'No existe el informe "{name}". Elija entre {known}',
  },
  report_grouping: {
    en: 'The {name} report is grouped by {groupings}; not by "{by}"',
    es: 'El informe {name} se agrupa por {groupings}; no por "{by}"',
  },
  report_takes_no_period: {
    en: 'The {name} report is as of one day, and takes no period',
    es: 'El informe {name} es a una fecha de corte y no admite un período',
  },
  report_takes_no_day: {
    en: 'The {name} report takes a period, and no as-of day',
    es: 'El informe {name} admite un período, no una fecha de corte',
  },
  report_takes_no_seller: {
    en: 'The {name} report covers all sellers, and takes none',
    es: 'El informe {name} abarca a todos los vendedores y no admite uno solo',
  },
  period_reversed: {
    en: 'The period starts on {from, date, day}, after its end on {to, date, day}',
    es: 'El período empieza el {from, date, day}, después de su fin el {to, date, day}',
  },
});
