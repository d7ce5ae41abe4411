export function ListingFieldScreen() {
  return null;
}
