import {memo, type ReactElement, type ReactNode} from 'react';
import Svg, {G, Image, Path, Rect} from 'react-native-svg';
import {INK_LIGHTNESS, type Drawing, type Ink, type Mark} from './drawing';
import {pictureUri} from './picture';
import {PATH_UNITS_PER_MM, svgPaths} from './svgPaths';

interface DrawingViewProps {
  drawing: Drawing;
  widthDp: number;
  /** SVG elements, measured in mm, to show over the drawing. */
  children?: ReactNode;
}

function colourOf(ink: Ink): string {
  const level = Math.round(INK_LIGHTNESS[ink] * 255);
  return `rgb(${level}, ${level}, ${level})`;
}

const Marks = memo(function Marks({marks}: {marks: Mark[]}): ReactElement {
  const paths = svgPaths(marks);
  return (
    <>
      {marks
        .filter(mark => mark.kind === 'picture')
        .map(({xMm, yMm, widthMm, heightMm, picture}) => (
          <Image
            key={`${xMm} ${yMm}`}
            href={pictureUri(picture)}
            transform={`translate(${xMm} ${yMm})`}
            width={widthMm}
            height={heightMm}
            preserveAspectRatio="none"
          />
        ))}
      <G transform={`scale(${1 / PATH_UNITS_PER_MM})`}>
        <Path d={paths.grey} fill={colourOf('grey')} />
        <Path d={paths.black} fill={colourOf('black')} />
      </G>
    </>
  );
});

/** A drawing on its paper, which is white in either theme. */
export function DrawingView({
  drawing: {widthMm, heightMm, marks},
  widthDp,
  children,
}: DrawingViewProps): ReactElement {
  return (
    <Svg
      width={widthDp}
      height={(widthDp * heightMm) / widthMm}
      viewBox={`0 0 ${widthMm} ${heightMm}`}>
      <Rect width={widthMm} height={heightMm} fill="white" />
      <Marks marks={marks} />
      {children}
    </Svg>
  );
}
