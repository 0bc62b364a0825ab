import {Banner} from '../../components/Banner';

interface ErrorBannerProps {
  /** Nothing renders while it is undefined. */
  message: string | undefined;
}

export function ErrorBanner({message}: ErrorBannerProps) {
  return message === undefined ? null : (
    <Banner icon="alert-circle-outline" tone="loss" message={message} />
  );
}
