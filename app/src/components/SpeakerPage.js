import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE } from '../../assets/speaker/page.generated';
import { PageHost } from './PageHost';

/**
 * The unseen page through which received audio is played. It exists only while the speaker is open.
 * @param {{speaker: {isOpen: {current: () => boolean, subscribe: (listener: () => void) => () => void},
 *   attach: (page: import('./pageDocument').PageHandle | null) => void}}} props
 */
export function SpeakerPage({ speaker }) {
  const isOpen = useSyncExternalStore(speaker.isOpen.subscribe, speaker.isOpen.current);
  if (!isOpen) return null;
  return (
    <View style={styles.unseen} aria-hidden>
      <PageHost ref={speaker.attach} html={PAGE} title="" />
    </View>
  );
}

// A web view with no size may be treated as hidden and silenced.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
