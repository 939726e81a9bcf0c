import { reloadAppAsync } from 'expo';
import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';
import { Frame, ScrollBody } from '../ui/frame';
import { RefreshCw } from '../ui/glyphs';
import { clearAddress } from './address-bar';

function restart() {
  // Otherwise the browser would reload straight into the screen that crashed.
  clearAddress();
  void reloadAppAsync();
}

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Frame>
        <ScrollBody>
          <EmptyState
            trouble
            glyph={RefreshCw}
            title="Sorry, something broke"
            message="It is nothing that you did, and your account is safe. Check your connection, then start again."
            action={{ label: 'Start again', onPress: restart }}
          />
        </ScrollBody>
      </Frame>
    );
  }
}
