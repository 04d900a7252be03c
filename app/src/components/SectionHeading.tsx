import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText
      maxFontSizeMultiplier={1.6}
      heading
      aria-level={2}
      variant="overline"
      color="textSoft"
    >
      {title}
    </AppText>
  );
}
