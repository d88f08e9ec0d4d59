import { takeDeskPictures } from './desk';
import { takePhonePictures } from './phone';

void takePhonePictures().then(takeDeskPictures);
