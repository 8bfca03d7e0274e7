import { usePickFile } from '../files/usePickFile';
import { PictureAnswer } from './PictureAnswer';

export function PhotoInput({ keepFile, ...input }) {
  const { camera, photos } = usePickFile({
    onPicked: async ([photo]) => input.onChange(await keepFile(photo)),
  });
  return <PictureAnswer sources={[camera, photos]} {...input} />;
}
