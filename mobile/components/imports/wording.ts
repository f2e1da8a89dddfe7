import { ImportFailure, MAX_COLUMNS, MAX_PIECES, type Place, type Remark } from '@forestry/core/imports/remarks';
import { LIMITS, MB } from '@forestry/core/wire/limits';
import type { Format } from '@forestry/core/locales/format';
import { importFailures, importRemarks } from '@/locales/import-remarks';
import { imports } from '@/locales/imports';
import type { Translate } from '@forestry/core/locales/phrase';
import { explainError } from '@/locales/problems';

export function explainFailure(t: Translate, format: Format, error: unknown): string {
  if (!(error instanceof ImportFailure)) return explainError(t, error);
  return t(importFailures[error.code], {
    mb: LIMITS.importBytes / MB,
    unpackedMb: LIMITS.importUnpackedBytes / MB,
    columns: format.number(MAX_COLUMNS),
    pieces: format.number(MAX_PIECES),
    records: format.number(LIMITS.importRecords),
  });
}

export const explainRemark = (t: Translate, format: Format, { code, value = '' }: Remark): string =>
  t(importRemarks[code], { value, characters: format.number(LIMITS.textLength), entries: LIMITS.listLength });

export const placeText = (t: Translate, { line, sheet }: Place): string =>
  `${sheet ? `${sheet}, ` : ''}${t(imports.line, { n: line })}`;
