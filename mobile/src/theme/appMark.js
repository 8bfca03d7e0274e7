export { default as appMark } from '../../assets/mark.png';
