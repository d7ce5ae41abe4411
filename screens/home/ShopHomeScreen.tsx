export function ShopHomeScreen() {
  return null;
}
