/** Only what the user changed is sent, so that another admin's edit of the rest stands. */
export const changesFrom = <Dto extends object>(
  before: Partial<Record<keyof NoInfer<Dto>, unknown>>,
  after: Dto,
) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[field as keyof Dto]),
    ),
  ) as Partial<Dto>;
