import { format } from 'date-fns/format';
import fc from 'fast-check';
import { parseDates, resolveDate } from './parseDates';

const dateArbitrary = fc.date({
  min: new Date(1990, 0, 1),
  max: new Date(2060, 0, 1),
  noInvalidDate: true,
});

it.each([
  ['yyyy-MM-dd', undefined],
  ['MMMM do, yyyy', undefined],
  ['d MMM yyyy HH:mm', undefined],
  ['dd-MMM-yy', undefined],
  ['M/d/yy h:mm a', 'monthFirst'],
  ['MM/dd/yyyyHH:mm', 'monthFirst'],
  ['HH:mm dd.MM.yyyy', 'dayFirst'],
  ['dd/MM/yyyy-HH:mm', 'dayFirst'],
  ['dd-MM-yyHH:mm', 'dayFirst'],
])('parses any date printed as %s', (pattern, order) => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      const values = parseDates(format(date, pattern)).map(match => resolveDate(match, order));

      expect(values).toEqual([format(date, 'yyyy-MM-dd')]);
    }),
  );
});

it.each(['24/O3/2025', '24703/2025', '24 03/2025', '24/03/20 25', "#04 MAR.24'25"])(
  'reads %s as one date',
  text => {
    expect(parseDates(text).map(({ dayFirst }) => dayFirst)).toEqual(['2025-03-24']);
  },
);

it.each(['02/30/2025', '11/2024', '312-555-0142', '1.2.3', '10-12-14-16', '2 MAYO 12'])(
  'finds no date in %s',
  text => {
    expect(parseDates(text)).toEqual([]);
  },
);
