import type {Breadcrumb, ErrorEvent} from '@sentry/react-native';

const MAX_TEXT_LENGTH = 1000;

const PERSONAL_DATA_PATTERNS = {
  url: /\b[a-z]+:\/\/\S+/gi,
  quotedValue: /"[^"]*("|$)/g,
  emailOrUpiId: /\S+@\S+/g,
  tokenOrUuid: /(?=[\w.-]*\d)[\w.-]{32,}/g,
  phoneCodeOrCoordinate: /\+?\d[\d .-]{3,}\d/g,
  devanagariText: /[\u0900-\u097F]+/g,
};

function redactText(text: string | undefined): string | undefined {
  return Object.values(PERSONAL_DATA_PATTERNS).reduce(
    (result, pattern) => result?.replace(pattern, '[redacted]'),
    text?.slice(0, MAX_TEXT_LENGTH),
  );
}

/** Reduces `https://host/stores/7f3a/items?q=dal` to `/stores/:id/items`. */
function getRoutePattern(url: string): string {
  const pathSegments = url
    .replace(/[?#].*/, '')
    .split('/')
    .slice(3);
  return pathSegments
    .map(segment => (/^[a-z.-]*$/.test(segment) ? `/${segment}` : '/:id'))
    .join('');
}

/** Keeps only HTTP breadcrumbs; console and touch breadcrumbs can hold any text that a user typed. */
export function redactBreadcrumb({
  type,
  category,
  level,
  timestamp,
  data,
}: Breadcrumb): Breadcrumb | null {
  if (type !== 'http' || !data) {
    return null;
  }
  // A breadcrumb passes through here twice: when it is recorded and when its event is sent.
  const route = data.route ?? getRoutePattern(String(data.url));
  return {
    type,
    category,
    level,
    timestamp,
    data: {method: data.method, status_code: data.status_code, route},
  };
}

export function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    server_name: undefined,
    contexts: {
      ...event.contexts,
      device: {...event.contexts?.device, id: undefined, name: undefined},
    },
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
    breadcrumbs: event.breadcrumbs?.flatMap(breadcrumb => redactBreadcrumb(breadcrumb) ?? []),
  };
}
