export function AgencyCorner() {
  return null;
}
