/** Returns whole `seconds` as mm:ss; the minutes may exceed 99. */
export function formatMinutesAndSeconds(seconds) {
  return [Math.floor(seconds / 60), seconds % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}
