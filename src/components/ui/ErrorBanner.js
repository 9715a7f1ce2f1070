import { Banner } from './Banner';

/** A banner for a failed action, which screen readers announce. */
export function ErrorBanner(bannerProps) {
  return <Banner role="alert" tone="danger" icon="alert-circle-outline" {...bannerProps} />;
}
