const APP_LINK = /^callmanager:\/\/\/?((?:post-call|calls|contacts|tasks)\/[\w-]+(?:\?[\w=&%-]*)?|tasks|recents|)$/;

/**
 * The route for a link from outside, or null for one that names none, such as a tel: link or a sign-in redirect.
 * Any app can send a link, so each of these routes only shows something: none starts a call.
 */
export function routeOfLink(link: string): string | null {
  const route = APP_LINK.exec(link)?.[1];
  return route === undefined ? null : `/${route}`;
}
