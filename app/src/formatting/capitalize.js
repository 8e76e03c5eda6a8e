/** For a title made of a French month or weekday, which Intl writes in lower case. */
export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
