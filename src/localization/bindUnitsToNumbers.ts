const SPACE_BEFORE_UNIT = /(\d) (?=[%°µ]|(?:mm|cm|km|m|mph|hPa|h|min|s|AM|PM)(?![a-zäö]))/g;
const SPACE_AFTER_PREFIX = /(klo|Kp) (?=\d)/g;

/** Puts a no-break space between a number and its unit, so that a line never ends between them. */
export function bindUnitsToNumbers(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0').replace(SPACE_AFTER_PREFIX, '$1\u00A0');
}
