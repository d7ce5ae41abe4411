export function TodosScreen() {
  return null;
}
