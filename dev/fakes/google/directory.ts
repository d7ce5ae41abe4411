import type { Industry } from '@shopbell/shared/api/shops';
import type { TextLanguage } from '@shopbell/shared/languages';

export interface FakeLocation {
  id: string;
  owner: FakeUser;
  title: string;
  industry: Industry;
  language: TextLanguage;
  timeZone: string;
  verified: boolean;
}

export interface FakeAccount {
  id: string;
  /** The user's role in a location group. A personal account has none. */
  role?: 'OWNER' | 'MANAGER';
  locations: FakeLocation[];
}

/** Someone with a Google login. */
export class FakeUser {
  readonly accounts: [personal: FakeAccount, ...groups: FakeAccount[]];
  /** Every token issued since the last revocation shares this. */
  grant = { revoked: false };

  constructor(readonly id: string) {
    this.accounts = [{ id, locations: [] }];
  }

  joinGroup(role: FakeAccount['role'], locations: FakeLocation[]): void {
    this.accounts.push({ id: `${this.id}0${this.accounts.length}`, role, locations });
  }
}

/** Who and what exists at the fake Google. */
export class Directory {
  readonly locations = new Map<string, FakeLocation>();
  private readonly users = new Map<string, FakeUser>();

  /** Creates the user on first mention. */
  user(id: string): FakeUser {
    const user = this.users.get(id) ?? new FakeUser(id);
    this.users.set(id, user);
    return user;
  }

  addLocation(fields: Pick<FakeLocation, 'id' | 'title'> & Partial<FakeLocation>): FakeLocation {
    const location: FakeLocation = {
      industry: 'restaurant',
      language: 'ja',
      timeZone: 'Asia/Tokyo',
      verified: true,
      ...fields,
      owner: fields.owner ?? this.user(`1${fields.id}`),
    };
    location.owner.accounts[0].locations.push(location);
    this.locations.set(location.id, location);
    return location;
  }
}

/** Lets each API keep its own data about a location, made on first use. */
export function perLocation<Data>(make: (location: FakeLocation) => Data) {
  const kept = new WeakMap<FakeLocation, Data>();
  return (location: FakeLocation): Data => {
    const data = kept.get(location) ?? make(location);
    kept.set(location, data);
    return data;
  };
}
