/** Moved by CSS: in a browser, Animated would draw each frame on the thread that is busy loading the screen. */
export function Shimmer({ width, height = 14 }) {
  return (
    <div style={{ width, height }} className="max-w-full shrink-0 overflow-hidden rounded-full bg-shimmer-to">
      <div className="h-full web:bg-gradient-to-r web:from-shimmer-to web:via-shimmer-from web:to-shimmer-to web:motion-safe:animate-shimmer" />
    </div>
  );
}
