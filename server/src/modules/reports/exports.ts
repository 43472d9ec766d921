import { formatDate } from '../../formats/calendar.ts';
import { PAISE_PER_RUPEE } from '../../formats/money.ts';
import type { FileResponse } from '../../http/route.ts';
import { writeSpreadsheet, type Sheet } from '../../spreadsheets/write-spreadsheet.ts';
import type { BatchView } from '../catalogue/schemas.ts';
import type {
  BalanceLine,
  CollectionLine,
  CollectionReport,
  MonthlyCollection,
  Roster,
} from './schemas.ts';

type Columns<Item> = Record<string, (item: Item) => string | number | null>;

function buildSheet<Item>(name: string, items: Item[], columns: Columns<Item>): Sheet {
  const rows = items.map((item) => Object.values(columns).map((getCell) => getCell(item)));
  return { name, headings: Object.keys(columns), rows };
}

function toRupees(paise: number): number {
  return paise / PAISE_PER_RUPEE;
}

export function exportCollection(date: string, report: CollectionReport): Promise<FileResponse> {
  function buildLineSheet(name: string, kind: CollectionLine['kind']): Sheet {
    const lines = report.lines.filter((line) => line.kind === kind);
    return buildSheet(name, lines, {
      'Receipt no.': (line) => line.receiptNo,
      Student: (line) => line.studentName,
      For: (line) => line.description,
      Method: (line) => line.methodLabel,
      Staff: (line) => line.staffName,
      'Amount (₹)': (line) => toRupees(line.amount),
    });
  }

  const totals = [
    { label: 'Collected', amount: report.collected },
    ...report.byMethod,
    ...report.byStaff,
    { label: 'Refunded', amount: report.refunded },
    { label: 'Voided', amount: report.voided },
  ];
  return writeSpreadsheet(`collection-${date}`, [
    buildSheet('Summary', totals, {
      [formatDate(date)]: (total) => total.label,
      'Amount (₹)': (total) => toRupees(total.amount),
    }),
    buildLineSheet('Receipts', 'receipt'),
    buildLineSheet('Refunds', 'refund'),
    buildLineSheet('Voids', 'void'),
  ]);
}

export function exportBalances(lines: BalanceLine[]): Promise<FileResponse> {
  const sheet = buildSheet('Balances due', lines, {
    'Start date': (line) => formatDate(line.startDate),
    Course: (line) => line.courseCode,
    Student: (line) => line.studentName,
    Mobile: (line) => line.mobile,
    'Balance (₹)': (line) => toRupees(line.balance),
    Overdue: (line) => (line.isOverdue ? 'Yes' : 'No'),
  });
  return writeSpreadsheet('balances', [sheet]);
}

export function exportMonthlyCollection(months: MonthlyCollection[]): Promise<FileResponse> {
  const sheet = buildSheet('Monthly collection', months, {
    Month: (total) => total.month,
    'Collected (₹)': (total) => toRupees(total.amount),
  });
  return writeSpreadsheet('monthly-collection', [sheet]);
}

export function exportOccupancy(month: string, batches: BatchView[]): Promise<FileResponse> {
  const sheet = buildSheet('Occupancy', batches, {
    'Start date': (batch) => formatDate(batch.startDate),
    Course: (batch) => batch.courseCode,
    'Seats taken': (batch) => batch.seatsTaken,
    Capacity: (batch) => batch.capacity,
    'Occupancy (%)': (batch) => Math.round((batch.seatsTaken / batch.capacity) * 100),
  });
  return writeSpreadsheet(`occupancy-${month}`, [sheet]);
}

export function exportRoster({ batch, entries }: Roster): Promise<FileResponse> {
  const sheet = buildSheet('Roster', entries, {
    Course: () => batch.courseCode,
    From: () => formatDate(batch.startDate),
    To: () => formatDate(batch.endDate),
    Name: (entry) => entry.fullName,
    'Date of birth': (entry) => entry.dob && formatDate(entry.dob),
    'INDoS no.': (entry) => entry.indosNo,
    'CDC no.': (entry) => entry.cdcNo,
    Mobile: (entry) => entry.mobile,
    Email: (entry) => entry.email,
    'Missing documents': (entry) => entry.missingDocuments.join(', '),
    'Balance (₹)': (entry) => toRupees(entry.balance),
  });
  return writeSpreadsheet(`roster-${batch.courseCode}-${batch.startDate}`, [sheet]);
}
