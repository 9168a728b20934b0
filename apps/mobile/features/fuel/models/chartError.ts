export type ChartErrorCode =
  | 'file_too_large'
  | 'too_many_rows'
  | 'too_few_rows'
  | 'not_text'
  | 'unclosed_quote'
  | 'unknown_columns'
  | 'extra_value'
  | 'missing_value'
  | 'invalid_number'
  | 'ambiguous_number'
  | 'ambiguous_unit'
  | 'unsupported_unit'
  | 'height_too_large'
  | 'volume_too_large'
  | 'duplicate_height'
  | 'falling_volume';

export interface ChartErrorDetails {
  /** One-based, counting title, header and blank rows as a spreadsheet does. */
  rowNumber?: number;
  otherRowNumber?: number;
  cellText?: string;
}

export class ChartError extends Error {
  readonly code: ChartErrorCode;
  readonly details: ChartErrorDetails;

  constructor(code: ChartErrorCode, details: ChartErrorDetails = {}) {
    super(`tank chart is invalid: ${code} ${JSON.stringify(details)}`);
    this.name = 'ChartError';
    this.code = code;
    this.details = details;
  }
}
