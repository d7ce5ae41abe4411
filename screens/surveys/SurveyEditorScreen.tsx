export function SurveyEditorScreen() {
  return null;
}
