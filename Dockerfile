FROM node:24-slim
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY dev/package.json dev/
COPY domain/package.json domain/
COPY server/package.json server/
RUN npm ci --omit=dev --ignore-scripts --workspace server && npm cache clean --force

COPY domain/src domain/src
COPY server/migrations server/migrations
COPY server/src server/src

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MEDIA_DIRECTORY=/var/lib/tramo/media
RUN install -d -o node -g node "$MEDIA_DIRECTORY"
VOLUME /var/lib/tramo/media
USER node
EXPOSE 3000
CMD ["node", "--max-old-space-size=512", "--max-semi-space-size=4", "--import", "tsx", "server/src/main.ts"]
