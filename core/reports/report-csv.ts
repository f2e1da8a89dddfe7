import { toCsv } from '../imports/csv-export';
import { rowsOf, type Report, type Table } from './report';

export const reportCsv = (report: Report<Table>): string => toCsv(rowsOf(report));
