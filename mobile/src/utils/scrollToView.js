const MARGIN = 16;

/** Brings a view to the top of the ScrollView that holds it. */
export function scrollToView(scrollView, view) {
  const content = scrollView?.getInnerViewRef();
  if (content) view?.measureLayout(content, (_x, y) => scrollView.scrollTo({ y: Math.max(0, y - MARGIN) }));
}
