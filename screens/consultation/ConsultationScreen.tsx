export function ConsultationScreen() {
  return null;
}
