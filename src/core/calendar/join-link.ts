/** Each service's host, subdomains included, and the start of the paths that lead into a call. */
const SERVICES: [host: string, path: RegExp][] = [
  ['zoom.us', /^\/(j|w|s|my|wc)\//],
  ['zoom.com', /^\/(j|w|s|my|wc)\//],
  ['zoomgov.com', /^\/(j|w|s|my|wc)\//],
  ['meet.google.com', /^\/([a-z]{3}-|lookup\/)/],
  ['teams.microsoft.com', /^\/(l\/meetup-join|meet)\//],
  ['teams.microsoft.us', /^\/(l\/meetup-join|meet)\//],
  ['teams.cloud.microsoft', /^\/(l\/meetup-join|meet)\//],
  ['teams.live.com', /^\/meet\//],
  ['webex.com', /^\/(meet\/|join\/|wbxmjs\/|[^/]+\/j\.php)/],
  ['meet.goto.com', /^\/./],
  ['gotomeet.me', /^\/./],
  ['gotomeeting.com', /^\/join\//],
  ['meet.jit.si', /^\/(?!static\/)./],
  ['8x8.vc', /^\/./],
  ['whereby.com', /^\/(?!information\/)./],
  ['chime.aws', /^\/\d/],
  ['v.ringcentral.com', /^\/join\//],
  ['app.slack.com', /^\/huddle\//],
  ['facetime.apple.com', /^\/join/],
];

const LINK = /https:\/\/([a-z\d.-]+)(\/[^\s<>"'\\]*)/gi;
const MAX_LINK_LENGTH = 2000;

const isOn = (host: string, domain: string) => host === domain || host.endsWith(`.${domain}`);

function joinUrlIn(text: string, unwrap: boolean): string | null {
  for (const [link, name = '', path = ''] of text.matchAll(LINK)) {
    if (link.length > MAX_LINK_LENGTH) continue;
    const host = name.toLowerCase();
    if (SERVICES.some(([domain, start]) => isOn(host, domain) && start.test(path))) {
      return link.replaceAll('&amp;', '&').replace(/[.,;:!?)\]]+$/, '');
    }
    // Outlook and Google wrap the links in an invitation in a redirect of their own.
    if (unwrap && (isOn(host, 'safelinks.protection.outlook.com') || host === 'www.google.com')) {
      const target = new URLSearchParams(path.slice(path.indexOf('?')));
      const found = joinUrlIn(target.get('url') ?? target.get('q') ?? '', false);
      if (found) return found;
    }
  }
  return null;
}

/** The first link into a call on a known conferencing service, looking through the texts in order. */
export function findJoinUrl(...texts: (string | null | undefined)[]): string | null {
  return joinUrlIn(texts.join('\n'), true);
}
