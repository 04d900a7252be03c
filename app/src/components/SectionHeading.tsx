import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText heading aria-level={2} variant="overline" color="textSoft">
      {title}
    </AppText>
  );
}
