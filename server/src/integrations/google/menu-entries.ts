import { minorDigits } from '@shopbell/shared/numbers/currency';

/** A dish or a service on Google. One that Google names itself has an empty name. */
export interface MenuEntry {
  name: string;
  description: string;
  /** In minor units. */
  price: number | null;
  currency: string | null;
}

export type PricedEntry = MenuEntry & { price: number; currency: string };

export interface MenuChanges {
  /** By an entry's place in what was read. Null removes it. */
  replaced: Map<number, PricedEntry | null>;
  added: PricedEntry[];
  languageCode: string;
  /** Of the section that takes added dishes. */
  heading: string;
}

interface WireLabel {
  displayName?: string;
  description?: string;
  languageCode?: string;
}

interface WireMoney {
  currencyCode?: string;
  units?: string;
  nanos?: number;
}

interface WireDish {
  labels?: WireLabel[];
  attributes?: { price?: WireMoney };
}

export interface WireFoodMenu {
  labels?: WireLabel[];
  sections?: { labels?: WireLabel[]; items?: WireDish[] }[];
}

export interface WireService {
  price?: WireMoney;
  freeFormServiceItem?: { category?: string; label?: WireLabel };
}

const NANO_DIGITS = 9;

function readEntry(label: WireLabel = {}, money: WireMoney = {}): MenuEntry {
  const { currencyCode: currency, units = '0', nanos = 0 } = money;
  const words = { name: label.displayName ?? '', description: label.description ?? '' };
  if (!currency) return { ...words, price: null, currency: null };
  const price = Math.round(
    (Number(units) + nanos / 10 ** NANO_DIGITS) * 10 ** minorDigits(currency),
  );
  return { ...words, price, currency };
}

function wireMoney({ price, currency }: PricedEntry): WireMoney {
  const digits = minorDigits(currency);
  return {
    currencyCode: currency,
    units: String(Math.floor(price / 10 ** digits)),
    nanos: (price % 10 ** digits) * 10 ** (NANO_DIGITS - digits),
  };
}

const wireLabel = ({ name, description }: PricedEntry, kept?: WireLabel): WireLabel => ({
  ...kept,
  displayName: name,
  description,
});

function wireDish(entry: PricedEntry, kept: WireDish): WireDish {
  const [label, ...translations] = kept.labels ?? [];
  return {
    ...kept,
    labels: [wireLabel(entry, label), ...translations],
    attributes: { ...kept.attributes, price: wireMoney(entry) },
  };
}

const wireService = (entry: PricedEntry, kept: WireService): WireService => ({
  ...kept,
  price: wireMoney(entry),
  freeFormServiceItem: {
    ...kept.freeFormServiceItem,
    label: wireLabel(entry, kept.freeFormServiceItem?.label),
  },
});

/** What takes an item's place: itself if untouched, its edited form, or nothing. */
function replacing<Item>(
  all: Item[],
  { replaced }: MenuChanges,
  toWire: (entry: PricedEntry, kept: Item) => Item,
) {
  return (item: Item): Item[] => {
    const entry = replaced.get(all.indexOf(item));
    if (entry === null) return [];
    return [entry ? toWire(entry, item) : item];
  };
}

const dishesOf = (menus: WireFoodMenu[]) =>
  menus.flatMap(menu => menu.sections ?? []).flatMap(section => section.items ?? []);

export const readDishes = (menus: WireFoodMenu[]): MenuEntry[] =>
  dishesOf(menus).map(dish => readEntry(dish.labels?.[0], dish.attributes?.price));

export function changeDishes(menus: WireFoodMenu[], changes: MenuChanges): WireFoodMenu[] {
  const replace = replacing(dishesOf(menus), changes, wireDish);
  // Google refuses a section without dishes.
  return withAddedDishes(menus, changes)
    .map(({ sections = [], ...menu }) => ({
      ...menu,
      sections: sections
        .map(({ items = [], ...section }) => ({ ...section, items: items.flatMap(replace) }))
        .filter(({ items }) => items.length > 0),
    }))
    .filter(({ sections }) => sections.length > 0);
}

function withAddedDishes(menus: WireFoodMenu[], changes: MenuChanges): WireFoodMenu[] {
  const { added, heading, languageCode } = changes;
  const labels = [{ displayName: heading, languageCode }];
  const dishes = added.map(entry => wireDish(entry, { labels: [{ languageCode }] }));
  const [first, ...others] = menus;
  const listed = first?.sections ?? [];
  const ours = listed.find(section => section.labels?.[0]?.displayName === heading);
  const filled = { labels, ...ours, items: [...(ours?.items ?? []), ...dishes] };
  const sections = ours ? listed.map(each => (each === ours ? filled : each)) : [...listed, filled];
  return [{ labels, ...first, sections }, ...others];
}

export const readServices = (services: WireService[]): MenuEntry[] =>
  services.map(service => readEntry(service.freeFormServiceItem?.label, service.price));

export function changeServices(
  services: WireService[],
  changes: MenuChanges,
  category?: string,
): WireService[] {
  const blank = {
    freeFormServiceItem: { category, label: { languageCode: changes.languageCode } },
  };
  return [
    ...services.flatMap(replacing(services, changes, wireService)),
    ...changes.added.map(entry => wireService(entry, blank)),
  ];
}
