/* Gives a pseudo-terminal the RTS and DTR of a USB port that knows no break, and logs what happens to them.
   With LINES_ARE_STUCK they refuse to move. */
#define _GNU_SOURCE
#include <dlfcn.h>
#include <errno.h>
#include <stdarg.h>
#include <stdio.h>
#include <stdlib.h>
#include <sys/file.h>
#include <sys/ioctl.h>

static int lines;

static void note(const char* event) {
  FILE* log = fopen(getenv("LINES_LOG"), "a");
  fprintf(log, "%s rts=%d dtr=%d\n", event, !!(lines & TIOCM_RTS), !!(lines & TIOCM_DTR));
  fclose(log);
}

/* The library locks a port once each time it opens it, and by then Linux has raised both lines. */
int flock(int fd, int operation) {
  lines = TIOCM_RTS | TIOCM_DTR;
  note("open");
  return ((int (*)(int, int))dlsym(RTLD_NEXT, "flock"))(fd, operation);
}

int ioctl(int fd, unsigned long request, ...) {
  va_list rest;
  va_start(rest, request);
  int* value = va_arg(rest, int*);
  va_end(rest);
  switch (request) {
    case TIOCSBRK:
    case TIOCCBRK:
      errno = EOPNOTSUPP;
      return -1;
    case TIOCMGET:
      *value = lines;
      return 0;
    case TIOCMSET:
      if (getenv("LINES_ARE_STUCK")) {
        errno = EPIPE;
        return -1;
      }
      lines = *value;
      note("set");
      return 0;
    default:
      return ((int (*)(int, unsigned long, ...))dlsym(RTLD_NEXT, "ioctl"))(fd, request, value);
  }
}
