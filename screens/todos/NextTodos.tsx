export function NextTodos() {
  return null;
}
