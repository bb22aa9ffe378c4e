import { Component } from 'react';
import { BlankState } from './BlankState.js';
import { Page } from './Page.js';

/** Keeps a crash to the screen that it happened in. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  leave = () => {
    this.props.onLeave();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <BlankState
          drawing="signpost"
          title="This screen hit a problem"
          reason="Everything you saved is still on this phone."
          action={{ label: 'Go back', onPress: this.leave }}
        />
      </Page>
    );
  }
}
