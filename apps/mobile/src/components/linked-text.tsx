import { useMemo } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Text, type TextProps } from '../ui/text';
import { useToast } from '../ui/toast';
import { linkSpans } from './link-spans';

interface LinkedTextProps extends TextProps {
  text: string;
  /** The folded form of `text`, ending in an ellipsis, to show in its place. */
  opening?: string;
}

/** What a student wrote, with its web addresses tappable. */
export function LinkedText({ text, opening, ...rest }: LinkedTextProps) {
  const spans = useMemo(
    () => linkSpans(text, opening ? opening.length - 1 : undefined),
    [text, opening],
  );
  return (
    <Text {...rest}>
      {spans.map((span, index) =>
        span.href ? <Link key={index} href={span.href} text={span.text} /> : span.text,
      )}
      {opening ? '…' : null}
    </Text>
  );
}

function Link({ href, text }: { href: string; text: string }) {
  const toast = useToast();
  const open = () => void Linking.openURL(href).catch(() => toast('That link would not open.'));
  // A browser follows a real anchor. The handler only keeps the click from the post around it.
  const anchor = {
    href,
    hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
    onPress() {},
  };
  return (
    <Text
      role="link"
      color="action"
      style={styles.link}
      {...(Platform.OS === 'web' ? anchor : { onPress: open })}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
