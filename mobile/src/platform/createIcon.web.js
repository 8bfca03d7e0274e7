import { createElement } from 'react';

/** Stands in for Lucide's icon factory (see metro.config.js): a browser draws SVG without react-native-svg. */
export default function createIcon({ node }) {
  const shapes = node.map(([tag, attributes]) => createElement(tag, attributes));
  return function Glyph({ color, fill, size, strokeWidth }) {
    return (
      <svg
        viewBox="0 0 24 24"
        width={size}
        height={size}
        fill={fill}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {shapes}
      </svg>
    );
  };
}
