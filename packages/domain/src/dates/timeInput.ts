const TIME_PATTERN = /^(\d{1,2})(?:[:h.,]?(\d{2})|h)?(am|pm)?$/;

/** Parses a typed time such as "14:30", "14h30", "1430" or "2:30 pm" into HH:mm, else null. */
export function parseTimeInput(text: string): string | null {
  const match = TIME_PATTERN.exec(text.replace(/\s/g, '').toLowerCase());
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || Number(minuteText) > 59) {
    return null;
  }
  if (meridiem) {
    hour = (hour % 12) + (meridiem === 'pm' ? 12 : 0);
  }
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
