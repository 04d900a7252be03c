import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useProtectedImage } from '../../hooks/useProtectedImage';
import type { ChildFace } from '../../hooks/useWatches';
import { tints } from '../../styles/theme';
import { Portrait } from '../Portrait';

// Neither red nor grey, which mean an SOS and an old position.
const CHILD_COLORS = [
  tints.navy,
  tints.teal,
  tints.purple,
  tints.amber,
  tints.sky,
  tints.green,
];

interface Props {
  child: ChildFace;
  size?: number;
  /** In place of the child's own colour. */
  color?: string;
}

export function ChildPortrait({ child, size, color }: Props) {
  const { watches } = useChosenChild();
  const photo = useProtectedImage(child.photoUrl);
  const rank = watches.findIndex(watch => watch.id === child.id);
  return (
    <Portrait
      name={child.childName}
      photo={photo}
      size={size}
      color={color ?? CHILD_COLORS[rank % CHILD_COLORS.length]}
    />
  );
}
