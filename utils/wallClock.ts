/** What a clock in that zone shows at an instant, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(instant: Date, timeZone: string): string {
  const digits = (parts: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat('en-GB', { ...parts, timeZone }).format(instant).match(/\d+/g) ?? [];
  const day = digits({ day: '2-digit', month: '2-digit', year: 'numeric' }).reverse();
  const time = digits({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  return `${day.join('-')}T${time.join(':')}`;
}
