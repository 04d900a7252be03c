import {
  ContactDto,
  LIMITS,
  may,
  type PhonebookEntry,
} from '@mitaine/contract';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Revision } from '../commands/revisions.repository';
import { WatchList, type Editor, type ListKind } from '../commands/watch-list';
import { FamiliesRepository } from '../families/families.repository';
import type { Member } from '../families/member';
import { MemberHooks } from '../families/member-hooks';
import { MembersService } from '../families/members.service';
import { Refusal } from '../http/refusal';

const REMOVAL = { removing: true, userId: null };

/** A watch's phonebook: the only people who can reach the child. */
@Injectable()
export class ContactsService
  extends WatchList<ContactDto>
  implements OnModuleInit
{
  protected readonly kind: ListKind<ContactDto> = {
    table: 'contacts',
    setting: 'contacts',
    dto: ContactDto,
    limit: LIMITS.contactsPerWatch,
    whenFull: 'contact_limit',
  };

  constructor(
    private readonly families: FamiliesRepository,
    private readonly members: MembersService,
    private readonly memberHooks: MemberHooks,
  ) {
    super();
  }

  onModuleInit(): void {
    this.sync.define('contacts', async watchIds => {
      const lists = [...(await this.entries(watchIds))];
      return new Map(lists.map(([id, contacts]) => [id, { contacts }]));
    });
    this.sync.onSynced('contacts', synced => this.forgetRemoved(synced));
    this.memberHooks.beforeLeave(member => this.removeAllOf(member));
  }

  /** The contact through which a member may call and message this child. */
  async linkedTo(
    watchId: string,
    userId: string,
  ): Promise<PhonebookEntry | undefined> {
    const contacts = (await this.entries([watchId])).get(watchId);
    return contacts?.find(contact => contact.userId === userId);
  }

  /** The number can call the watch until the watch hears of this, so the list still shows it. */
  override remove(editor: Editor, id: string) {
    return this.rewrite(editor, id, () => REMOVAL);
  }

  protected override async columnsFor(
    editor: Editor,
    contact: ContactDto,
    before?: Required<ContactDto>,
  ) {
    const { userId = null, allowVoice = true, allowVideo = false } = contact;
    if (allowVideo && !userId) {
      throw new Refusal('invalid_input', { allowVideo: 'video_needs_member' });
    }
    const isNewLink = userId !== null && userId !== before?.userId;
    const member = isNewLink ? await this.linkable(editor, userId) : undefined;
    const { isEmergency = may(member, 'receiveSos') } = contact;
    // Not on a rename, which must not undo what an admin has since set for the member.
    if (userId && isEmergency && (isNewLink || !before?.isEmergency)) {
      await this.members.makeEmergencyContact(editor, userId);
    }
    const { familyId } = editor;
    return { ...contact, familyId, allowVoice, allowVideo, isEmergency };
  }

  private async linkable(
    { familyId, watchId }: Editor,
    userId: string,
  ): Promise<Member> {
    const member = await this.families.findMember(familyId, userId);
    if (!member) throw new Refusal('invalid_input', { userId: 'not_a_member' });
    if (await this.linkedTo(watchId, userId)) {
      throw new Refusal('invalid_input', { userId: 'member_has_contact' });
    }
    return member;
  }

  private async removeAllOf({ familyId, userId }: Member): Promise<void> {
    const linked = await this.db.query
      .selectFrom('contacts')
      .select(['id', 'watchId'])
      .where('familyId', '=', familyId)
      .where('userId', '=', userId)
      .execute();
    for (const { id, watchId } of linked) {
      await this.sync.change({ familyId, watchId }, 'contacts', revision =>
        this.db.query
          .updateTable('contacts')
          .set({ ...REMOVAL, revision })
          .where('id', '=', id)
          .execute(),
      );
    }
  }

  private forgetRemoved({ watchId, revision }: Revision) {
    return this.db.query
      .deleteFrom('contacts')
      .where('watchId', '=', watchId)
      .where('removing', '=', true)
      .where('revision', '<=', revision)
      .execute();
  }
}
