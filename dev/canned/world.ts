import { randomUUID } from 'node:crypto';
import type { Me } from '@mitaine/contract';
import { aMembership, aUser, aWatch, PASSWORD } from './records';

/** What the canned server knows: at first one admin, her family and its watch. Tests change it freely. */
export class World {
  readonly me = aUser();
  readonly membership = aMembership(this.me.id);
  readonly familyId = this.membership.familyId;
  readonly watch = aWatch(this.familyId);
  readonly accounts = [{ user: this.me, password: PASSWORD }];
  readonly tokens = new Map<string, Me>();
  private readonly lists = new Map<string, unknown[]>();

  constructor() {
    this.me.memberships.push(this.membership);
    this.list(`/families/${this.familyId}/watches`).push(this.watch);
  }

  /** The records served at a collection's path. */
  list<T>(path: string): T[] {
    if (!this.lists.has(path)) this.lists.set(path, []);
    return this.lists.get(path) as T[];
  }

  issueToken(user: Me) {
    const token = randomUUID();
    this.tokens.set(token, user);
    return token;
  }
}
