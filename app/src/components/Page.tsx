import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { colors, space } from '../styles/theme';
import { AppBanners } from './AppBanners';
import { AppText } from './AppText';
import { EdgedScrollView } from './EdgedScrollView';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { Pinned } from './Pinned';
import { useClearance } from './useClearance';
import { useIsCramped } from './useIsCramped';
import { Wash } from './Wash';

interface Props extends PageHeaderProps {
  /** `stack` has a back button, `tab` a large title, `bare` no header. */
  variant?: 'stack' | 'tab' | 'bare';
  wash?: boolean;
  /** False when the content scrolls by itself, as a `FlatList` does. */
  scroll?: boolean;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** For a footer of several controls: in large text it follows the content instead. */
  bulkyFooter?: boolean;
  children: ReactNode;
}

/** In large text, a longer title would not fit on a line beside the header's buttons. */
const SHORT_TITLE = { alone: 13, withAction: 10 };

/** The frame of every screen but the full-screen maps. */
export function Page({
  variant = 'stack',
  wash,
  scroll = true,
  title = '',
  footer,
  bulkyFooter,
  children,
  ...header
}: Props) {
  const clearance = useClearance();
  const isCramped = useIsCramped();
  const shortTitle = SHORT_TITLE[header.action ? 'withAction' : 'alone'];
  const titleScrolls = isCramped && scroll && title.length > shortTitle;
  const footerIsPinned = !!footer && !(isCramped && bulkyFooter);
  const end = { paddingBottom: footerIsPinned ? space.lg : clearance.bottom };
  return (
    <View style={styles.page}>
      {wash && <Wash />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: clearance.top }]}
      >
        {variant !== 'bare' && (
          <PageHeader
            large={variant === 'tab'}
            title={titleScrolls ? undefined : title}
            {...header}
          />
        )}
        <AppBanners />
        {scroll ? (
          <EdgedScrollView
            aboveFooter={footerIsPinned}
            contentContainerStyle={[styles.content, end]}
          >
            {titleScrolls && (
              <AppText
                heading
                variant="title"
                color="primary"
                numberOfLines={3}
              >
                {title}
              </AppText>
            )}
            {children}
            {!footerIsPinned && footer}
          </EdgedScrollView>
        ) : (
          <View style={[styles.fill, styles.content, end]}>{children}</View>
        )}
        {footerIsPinned && (
          <Pinned
            style={{ marginBottom: clearance.bottom }}
            contentContainerStyle={styles.footer}
          >
            {footer}
          </Pinned>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingTop: 6,
  },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm },
});
