export function ReviewsScreen() {
  return null;
}
