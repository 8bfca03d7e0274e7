import * as input from '#domain/schemas/partners.js';
import {
  link,
  linkPeopleQuery,
  linkPerson,
  linksQuery,
  offeredLink,
  offerPreview,
} from '#schemas/partners.js';
import { page } from '#schemas/shapes.js';
import { decideOnPeople, listLinkPeople } from '#services/partners/approvals.js';
import { changeLink, endLink, getLink, listLinks } from '#services/partners/links.js';
import { acceptOffer, offerGroup, previewOffer } from '#services/partners/offers.js';

export default [
  {
    route: 'GET /links',
    summary: 'Links with other organizations, as host or guest',
    query: linksQuery,
    returns: page(link),
    run: (ctx, { query }) => listLinks(ctx, query),
  },
  {
    route: 'POST /links',
    summary: 'Offer a partner group to another organization, by a single-use code',
    body: input.linkOfferSchema,
    returns: offeredLink,
    run: (ctx, { body }) => offerGroup(ctx, body),
  },
  {
    route: 'POST /links/preview',
    summary: 'See who offers a code, without spending it',
    readOnly: true,
    body: input.linkCodeSchema,
    returns: offerPreview,
    run: (ctx, { body }) => previewOffer(ctx, body.code),
  },
  {
    route: 'POST /links/accept',
    summary: "Bind one of the organization's groups to an offer",
    body: input.linkAcceptanceSchema,
    returns: link,
    run: (ctx, { body }) => acceptOffer(ctx, body),
  },
  {
    route: 'GET /links/:id',
    summary: 'One link',
    returns: link,
    run: (ctx, { params }) => getLink(ctx, params.id),
  },
  {
    route: 'PATCH /links/:id',
    summary: "As host, change a link's end or its need for approval",
    body: input.linkChangesSchema,
    returns: link,
    run: (ctx, { params, body }) => changeLink(ctx, params.id, body),
  },
  {
    route: 'POST /links/:id/end',
    summary: 'End a link at once, from either side',
    returns: link,
    run: (ctx, { params }) => endLink(ctx, params.id),
  },
  {
    route: 'GET /links/:id/people',
    summary: 'As host, the people that a link brings',
    query: linkPeopleQuery,
    returns: page(linkPerson),
    run: (ctx, { params, query }) => listLinkPeople(ctx, params.id, query),
  },
  {
    route: 'POST /links/:id/people',
    summary: "As host, approve or bar some of a link's people",
    body: input.linkDecisionSchema,
    returns: link,
    run: (ctx, { params, body }) => decideOnPeople(ctx, params.id, body),
  },
].map((route) => ({ ...route, access: 'admin' }));
