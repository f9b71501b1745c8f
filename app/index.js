import './native/main';
