// A phone's bundle is one file.
