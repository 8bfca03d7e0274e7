const pad = (number, length = 2) => String(number).padStart(length, '0');

/** An instant as this device's clock shows it: `2027-03-28T09:00`. */
export function toWallClock(instant) {
  const date = new Date(instant);
  const day = `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
  return `${day}T${pad(date.getHours())}:${pad(date.getMinutes())}`;
}
