export { isDarkColor as isDarkGround } from '@/paint/contrast';
