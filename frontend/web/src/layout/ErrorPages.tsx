import type { ReactElement } from 'react';
import { IoAlertCircleOutline, IoCompassOutline, IoLockClosedOutline } from 'react-icons/io5';
import { Button, ButtonLink } from '../components/ui/Button';
import { EmptyState } from '../components/ui/States';
import type { EmptyStateProps } from '../components/ui/States';

function MessagePage(props: EmptyStateProps): ReactElement {
  return (
    <div className="pt-24">
      <title>{`${props.title} · Siltline`}</title>
      <EmptyState action={<ButtonLink to="/">Go to the dashboard</ButtonLink>} {...props} />
    </div>
  );
}

export function NotFoundPage(): ReactElement {
  return (
    <MessagePage
      icon={IoCompassOutline}
      title="Page not found"
      description="Check the address, or search for the record above."
    />
  );
}

export function ForbiddenPage(): ReactElement {
  return (
    <MessagePage
      icon={IoLockClosedOutline}
      title="Your role cannot open this page"
      description="Ask an administrator if you need access."
    />
  );
}

export function ErrorPage(): ReactElement {
  return (
    <MessagePage
      icon={IoAlertCircleOutline}
      title="This page could not be shown"
      description="Check your connection and reload. What you typed in a form is kept in this tab, and comes back when you open that form again."
      action={
        <Button variant="primary" onClick={() => location.reload()}>
          Reload
        </Button>
      }
    />
  );
}
