# Build from the repository root: docker build --file backend/Dockerfile .
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY package.json package-lock.json tsconfig.base.json ./
COPY contracts contracts
COPY backend backend
RUN npm ci --workspace backend \
  && npm run build \
  && npm ci --workspace backend --omit dev

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIRECTORY=/var/lib/sameroll/media
# Limits glibc's per-thread heaps, which image processing fragments.
ENV MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=1048576
RUN install --directory --owner node --group node "$MEDIA_DIRECTORY"
WORKDIR /opt/sameroll
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/backend backend
USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "--eval", "fetch('http://127.0.0.1:3000/health').then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "backend/dist/main.js"]
