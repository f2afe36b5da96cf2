const MS_PER_DAY = 24 * 60 * 60 * 1000;

function getStartOfDay(date) {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate());
}

export function formatModifiedDate(isoDate, now = new Date()) {
  const date = new Date(isoDate);
  const dayCount = Math.round(
    (getStartOfDay(now) - getStartOfDay(date)) / MS_PER_DAY,
  );
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return (
    ['Today', 'Yesterday'][dayCount] ??
    date.toLocaleDateString(undefined, {day: 'numeric', month: 'short', year})
  );
}
