import { navigationRef } from '@/platform/navigation';
import { organizationChosen } from '@/redux/sessionSlice';
import { currentSession, store } from '@/redux/store';

const SCREEN_OF_KIND = {
  task: 'Task',
  article: 'Article',
  post: 'Post',
  poll: 'Post',
  form: 'FormFill',
  document: 'Document',
  conversation: 'Conversation',
  copies: 'Copies',
};

let destination = null;

export const switchOrganization = (orgId) => store.dispatch(organizationChosen(orgId));

/** Called when an organization's navigator is ready. */
export function goToDestination() {
  if (destination?.orgId === currentSession().activeOrgId) {
    navigationRef.navigate(destination.name, destination.params);
  }
  destination = null;
}

/** Opens a screen in an organization, switching to it first if it is not the active one. */
export function openScreen(orgId, name, params) {
  destination = { orgId, name, params };
  if (orgId !== currentSession().activeOrgId) switchOrganization(orgId);
  else if (navigationRef.isReady()) goToDestination();
}

/** Opens what a notification or an event names. Other kinds, with no screen of their own, only switch. */
export function openItem({ orgId, kind, id }) {
  if (Object.hasOwn(SCREEN_OF_KIND, kind)) openScreen(orgId, SCREEN_OF_KIND[kind], { id });
  else switchOrganization(orgId);
}
