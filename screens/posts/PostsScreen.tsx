export function PostsScreen() {
  return null;
}
