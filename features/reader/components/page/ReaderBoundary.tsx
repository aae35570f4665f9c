import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';
import { Refusal } from '@/engine/refusal';
import { refusalLines } from '@/lib/i18n/refusalLines';
import { t } from '@/lib/i18n/strings';
import { Message } from '@/shared/components/Message';
import { PillButton } from '@/shared/components/PillButton';
import { ScreenFrame } from '@/shared/components/ScreenFrame';

interface State {
  failure: { error: unknown } | null;
}

/** Whatever goes wrong in the Reader becomes a message and a way back. */
export class ReaderBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  render(): ReactNode {
    if (!this.state.failure) return this.props.children;
    const { error } = this.state.failure;
    const words =
      error instanceof Refusal
        ? refusalLines(error, t)
        : { title: t('reader.failed'), hint: t('common.failedHint') };
    return (
      <ScreenFrame>
        <Message figure="alert-circle" {...words}>
          <PillButton label={t('reader.backToLibrary')} onPress={() => router.dismissTo('/')} />
        </Message>
      </ScreenFrame>
    );
  }
}
