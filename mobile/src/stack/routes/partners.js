import Handshake from 'lucide-react-native/icons/handshake';
import Link2 from 'lucide-react-native/icons/link-2';
import { isAdmin } from '#domain/roles.js';

const list = { tab: 'More', allow: isAdmin };
const form = { ...list, hideTabs: true };

export default [
  {
    ...list,
    name: 'Partners',
    path: 'admin/partners',
    menu: { section: 'admin', label: 'partners:review.title', icon: Handshake, order: 4 },
    load: () => import('@/screens/partners/PartnersScreen'),
  },
  {
    ...list,
    name: 'Partner',
    path: 'admin/partners/:id',
    load: () => import('@/screens/partners/PartnerScreen'),
  },
  {
    ...list,
    name: 'Links',
    path: 'admin/links',
    menu: { section: 'admin', label: 'partners:links.title', icon: Link2, order: 5 },
    load: () => import('@/screens/partners/LinksScreen'),
  },
  {
    ...form,
    name: 'OfferGroup',
    path: 'admin/links/offer',
    load: () => import('@/screens/partners/OfferScreen'),
  },
  {
    ...form,
    name: 'AcceptOffer',
    path: 'admin/links/accept',
    load: () => import('@/screens/partners/AcceptOfferScreen'),
  },
  { ...list, name: 'Link', path: 'admin/links/:id', load: () => import('@/screens/partners/LinkScreen') },
  {
    ...form,
    name: 'LinkTerms',
    path: 'admin/links/:id/terms',
    load: () => import('@/screens/partners/LinkTermsScreen'),
  },
];
